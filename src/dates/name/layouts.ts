import { createAlternation } from '@/lib/regExp';
import { MONTH_NAMES } from './vocabulary';

export interface DateLayout {
  /** Sticky. Groups 1–3 hold the date; optional groups 4–6 hold the time. */
  pattern: RegExp;
  /** `either` accepts day-first or month-first when only one date results. */
  order: 'ymd' | 'dmy' | 'mdy' | 'either';
  /** Added to a two-digit year in place of the default 1990–2089 window. */
  century?: number;
}

export const MONTH_NAME = createAlternation(MONTH_NAMES.flat());

/** In `pattern`, `MONTH` stands for any month name. */
function defineLayout(order: DateLayout['order'], pattern: RegExp): DateLayout {
  const source = pattern.source.replace('MONTH', MONTH_NAME);
  return { order, pattern: new RegExp(source, 'iy') };
}

/**
 * Each layout is tried, in this order, at the start of every number and month
 * name. A layout without time groups takes its time from `timeGrammar.ts`.
 */
// prettier-ignore
export const DATE_LAYOUTS: DateLayout[] = [
  // BlackBerry: IMG00214-20090313-2336
  defineLayout('ymd', /(?<=(?:IMG|VID) ?\d{5}-)(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(?!\d)/),

  // 20170113, unless it is inside an alphanumeric identifier or a decimal number
  defineLayout('ymd', /(?<!\d[a-z]+|\d\.)(\d{4})(\d\d)(\d\d)(?=T\d|WA\d|[a-z]?(?![a-z\d]))/),
  defineLayout('ymd', /(?<![a-z])(\d{4})(\d\d)(\d\d)(?=[a-z]+(?![a-z\d]))/),
  defineLayout('ymd', /(\d{4})(\d\d)(\d\d)(?=[-_]\d{6}(?!\d))/),
  // 20170113145833, with optional milliseconds; 201701131458; 20170113T1458
  defineLayout('ymd', /(\d{4})(\d\d)(\d\d)T?(\d\d)(\d\d)(?:(\d\d)(?=(?:\d{3})?(?!\d))|(?!\d))/),
  // 2017-01-13, with any one separator
  defineLayout('ymd', /(\d{4})(?=-\d+-|_\d+_|\.\d+\.| \d+ |\+\d+\+|:\d+:).(\d\d).(\d\d)(?!\d)/),
  // 2017-1-3, unless it is a camera counter (IMG_2017-1-3) or a version
  defineLayout('ymd', /(?<!(?:IMG|DSC[FN]?|\bv)[-_]?)(\d{4})-(\d\d?)-(\d\d?)(?!\d)/),
  defineLayout('ymd', /^(\d{4})[._] ?(\d\d?)[._] ?(\d\d?)(?!\d)/),
  defineLayout('ymd', /(\d{4})[-._] ?(\d\d?)[-._] ?(\d\d?)(?=\D{1,8}\d\d?\D\d\d\D\d\d)/),
  // 2017年1月13日, 2017년 1월 13일
  defineLayout('ymd', /(\d{4})[年년] ?(\d\d?)[月월] ?(\d\d?)[日일]/),

  // Month names: 2017-Jan-13; 13 January 2017; Jan 13, 2017
  defineLayout('ymd', /(\d{4})[-_. ]?(MONTH)[-_. ]?(\d\d?)(?!\d)/),
  defineLayout('dmy', /(\d\d?)(?:st|nd|rd|th|er| de)?[-_. ]{0,2}(MONTH)(?: de)?[-_., ]{0,2}(\d{4})(?!\d)/),
  defineLayout('mdy', /(MONTH)[-_. ]{0,2}(\d\d?)(?:st|nd|rd|th)?[-_., ]{1,2}(\d{4})(?!\d)/),

  // Two-digit years: Short and dashcams; Long; Nextcloud and Picsart
  defineLayout('ymd', /(?<!\d{5}[-_])(\d\d)(\d\d)(\d\d)[-_](\d\d)(\d\d)(\d\d)(?!\d)/),
  defineLayout('ymd', /(\d\d)-(\d\d)-(\d\d) (\d\d)h(\d\d)m(\d\d)(?!\d)/),
  defineLayout('ymd', /(?<=^|Picsart_)(\d\d)-(\d\d)-(\d\d)[_ ](\d\d)-(\d\d)-(\d\d)(?!\d)/),

  // LG: 0113171458
  { ...defineLayout('mdy', /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?=[a-z]?(?![a-z\d]))/), century: 2000 },
  // Novatek dashcams: 2017_0113_145833
  defineLayout('ymd', /(\d{4})[-_](\d\d)(\d\d)[-_](\d\d)(\d\d)(\d\d)(?!\d)/),
  // Nintendo Switch and WeChat append a counter: 2017011314583300-<hash>
  defineLayout('ymd', /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?=\d\d(?:-#{32}|_[cs]\b))/),
  defineLayout('ymd', /(?<=(?:微信图片|WeChat Image)_)(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)/),

  // Telegram export: photo_5@13-01-2017_14-58-33
  defineLayout('dmy', /(?<=_\d+@)(\d\d)-(\d\d)-(\d{4})(?!\d)/),
  // iOS: ScreenRecording_01-13-2017 14-58-33
  defineLayout('mdy', /(?<=ScreenRecording_)(\d\d)-(\d\d)-(\d{4})(?!\d)/),
  // Photo Booth: Photo on 1-13-17 at 2.58 PM
  defineLayout('either', /(?<=(?:Photo|Movie) on )(\d\d?)-(\d\d?)-(\d\d)(?= at )/),
  // Year last, unless that year starts a full timestamp: 13.01.2017; 1_13_2017; 13012017_145833
  defineLayout('either', /(\d\d?)(?=-\d+-|_\d+_|\.\d+\.| \d+ ).(\d\d?)\D(\d{4})(?!\d|(?:\D\d\d){5})/),
  defineLayout('either', /(\d\d)(\d\d)(\d{4})[-_](\d\d)(\d\d)(\d\d)(?!\d)/),
];

/**
 * Unix time from 2008 to 2033: in milliseconds as a number of its own, or in
 * seconds after a known label. Group 1 holds the seconds.
 */
export const UNIX_TIME =
  /(?:(?<!\d[a-z]+)(?=\d{13}(?![a-z]*\d))|(?<=RPReplay_Final|Screenshot_)(?=\d{10}(?!\d)))(1[2-9]\d{8})/iy;
