export interface SampleFile {
  name: string;
  exifDate?: string;
}

function createSeries(
  count: number,
  createFile: (number: number) => SampleFile,
): SampleFile[] {
  return Array.from({ length: count }, (_, index) => createFile(index + 1));
}

export const SAMPLE_FILES: SampleFile[] = [
  ...createSeries(9, (number) => ({
    name: `DSC_041${number}.JPG`,
    exifDate: `2019:05:0${number} 1${number}:11:12`,
  })),
  ...createSeries(6, (number) => ({
    name: `IMG_2022081${number}_1${number}5833.jpg`,
    exifDate: `2022:08:1${number} 1${number}:58:33`,
  })),
  ...createSeries(4, (number) => ({
    name: `IMG_482${number}.JPG`,
    exifDate: `2024:0${number}:14 18:30:05`,
  })),

  // Two files that get the same new name.
  { name: 'IMG_20170113_145833.jpg', exifDate: '2017:01:13 14:58:33' },
  { name: '2017-01-13 14.58.33.jpg', exifDate: '2017:01:13 14:58:33' },

  // UTC names; the video takes its zone from the photo.
  { name: 'PXL_20230404_231500123.jpg', exifDate: '2023:04:05 08:15:00' },
  { name: 'PXL_20230404_232000456.mp4' },

  { name: '20210307_091226.jpg', exifDate: '2021:03:07 09:12:26' },
  { name: 'wrong clock.jpg', exifDate: '2071:01:01 00:04:10' },
  { name: 'wedding_20180623_161500.jpg' },
  { name: 'IMG-20180923-WA0004.jpg' },
  { name: 'WhatsApp Image 2022-03-28 at 23.57.46.jpeg' },
  { name: 'Screenshot_20190305-081122_Maps.png' },
  { name: 'Screenshot 2023-01-09 at 4.07.31 PM.png' },
  { name: 'FB_IMG_1651567428443.jpg' },
  { name: 'VID_20210314_154236.mp4' },
  { name: '0113171458.mp4' },

  // Dated only by their modification time.
  { name: 'MVI_0420.MOV' },
  { name: 'birthday.mp4' },
  { name: 'scan.png' },
  { name: 'received_1573920486113275.jpeg' },

  // Not listed.
  { name: 'IMG_5001.heic' },
  { name: 'notes.txt' },
  { name: '.trashed-1700000000-IMG_4820.jpg' },
];
