/** Words that screenshot tools and messengers put between date and time. */
// prettier-ignore
export const CONNECTING_WORDS = [
  'at', 'um', 'à', 'a', 'a las', 'a la(s)', 'a les', 'às', 'à(s)', 'alle',
  'alle ore', 'om', 'kl', 'kl.', 'klo', 'o', 'v', 'u', 'la', 'ob', 'saat',
  'kello', 'lúc', 'pukul', 'pada', 'в', 'о', 'στις', 'في', 'ב', 'בשעה', 'เวลา',
];

// prettier-ignore
export const AM_WORDS = [
  'am', 'a.m.', 'a. m.', 'vorm.', 'ÖÖ', 'πμ', 'ص',
  '上午', '凌晨', '清晨', '早上', '午前', '오전',
];

// prettier-ignore
export const PM_WORDS = [
  'pm', 'p.m.', 'p. m.', 'nachm.', 'ÖS', 'μμ', 'م',
  '下午', '中午', '晚上', '午後', '오후',
];

/** English, German, French, Spanish, Italian, Portuguese, Dutch and Russian. */
export const MONTH_NAMES = [
  'jan january januar janvier enero gennaio janeiro januari января',
  'feb february februar février febrero febbraio fevereiro februari февраля',
  'mar march märz mars marzo março maart марта',
  'apr april avril abril aprile апреля',
  'may mai mayo maggio maio mei мая',
  'jun june juni juin junio giugno junho июня',
  'jul july juli juillet julio luglio julho июля',
  'aug august août agosto augustus августа',
  'sep sept september septembre septiembre settembre setembro сентября',
  'oct october oktober octobre octubre ottobre outubro октября',
  'nov november novembre noviembre novembro ноября',
  'dec december dezember décembre diciembre dicembre dezembro декабря',
].map((names) => names.split(' '));
