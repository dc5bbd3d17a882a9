/** `IMG_20200101_000000.jpg` and so on, one second apart. */
export function createCameraNames(count: number) {
  return Array.from({ length: count }, (_, index) => {
    const time = new Date(index * 1000).toISOString().slice(11, 19);
    return `IMG_20200101_${time.replaceAll(':', '')}.jpg`;
  });
}
