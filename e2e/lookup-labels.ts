import { writeFile } from 'node:fs/promises';

/** Tags of the demo as a QR code, as Code 128 and as Code 39. */
export const LABELS: Record<string, string[]> = {
  'A-1042': [
    '#######...#.#.#######',
    '#.....#.##.##.#.....#',
    '#.###.#..#.#..#.###.#',
    '#.###.#...##..#.###.#',
    '#.###.#...##..#.###.#',
    '#.....#.#...#.#.....#',
    '#######.#.#.#.#######',
    '........#.###........',
    '....####...#..##...#.',
    '##..#..#.#.##.##..#..',
    '..#####.#.#..#####..#',
    '##.#...###.#.##.#...#',
    '.##.####.#...#...##..',
    '........######......#',
    '#######.##.#.#...##..',
    '#.....#.##.#.#.#.#.##',
    '#.###.#.#...##.##..##',
    '#.###.#..###.##..#.##',
    '#.###.#....######....',
    '#.....#..#.##..####.#',
    '#######..#####....###',
  ],
  'A-1107': ['##.#..#....#.#...##...#..##.###..#.###.####.##...#..#..#..##...#..###.#..##..##...###.#.##'],
  'A-1210': ['#..#.##.##.#.##.#.#..#.##.#..#.#.##.##.##.#..#.#.##.#.##..#.#.##.##.#..#.#.##.#.#..##.##.#.#..#.##.##.#'],
};

const [WIDTH, HEIGHT] = [640, 480];

/** Writes a one-frame video of a label, for Chromium's fake camera. */
export async function filmLabel(file: string, rows: string[]): Promise<void> {
  const columns = rows[0]?.length ?? 1;
  const scale = Math.floor((rows.length > 1 ? 300 : 500) / columns);
  const rowHeight = rows.length > 1 ? scale : 200;
  const light = Buffer.alloc(WIDTH * HEIGHT).map((_, pixel) => {
    const [x, y] = [(pixel % WIDTH) - 70, Math.floor(pixel / WIDTH) - 90];
    return rows[Math.floor(y / rowHeight)]?.[Math.floor(x / scale)] === '#' ? 16 : 235;
  });
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  await writeFile(file, [`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`, light, noColour]);
}
