// Each silhouette has the centre of its base at the origin.
import { drawDome, drawPair, drawRectangle, drawRoundArch, drawSeries, drawTriangle } from '../path-data';

function drawMinaret(centerX: number, height: number): string {
  const shaftHeight = height * 0.8;
  return (
    drawRectangle(centerX - 2.25, -shaftHeight, 4.5, shaftHeight) +
    drawTriangle(centerX, -shaftHeight, 5.5, height - shaftHeight) +
    [0.48, 0.66].map((ratio) => `M${centerX - 4.5} ${-height * ratio}h9v2l-2 3h-5l-2-3z`).join('')
  );
}

export const MOSQUE_WALLS =
  drawRectangle(-98, -14, 196, 14) +
  drawRectangle(-63, -30, 126, 30) +
  drawRectangle(-47, -45, 94, 20) +
  drawRectangle(-27, -64, 54, 24) +
  drawPair(0, 74, (x) => drawMinaret(x, 128)) +
  drawPair(0, 96, (x) => drawMinaret(x, 102));

export const MOSQUE_DOMES =
  drawDome(0, -64, 27, 23) +
  drawTriangle(0, -86, 2.6, 13) +
  drawPair(0, 33, (x) => drawDome(x, -45, 14, 12)) +
  drawPair(0, 54, (x) => drawDome(x, -30, 9)) +
  drawPair(0, 85, (x) => drawDome(x, -14, 7, 6));

export const MOSQUE_WINDOWS =
  drawSeries({ start: -21, step: 7, count: 7 }, (x) => drawRoundArch(x, -56, 3, 6)) +
  drawSeries({ start: -40, step: 8, count: 11 }, (x) => drawRoundArch(x, -31, 3, 5.5));

export const MOSQUE = MOSQUE_WALLS + MOSQUE_DOMES;

export const GALATA_TOWER =
  drawRectangle(-11, -84, 22, 84) +
  'M-15-75h30v3l-4 5h-22l-4-5z' +
  drawTriangle(0, -83, 27, 30) +
  drawTriangle(0, -110, 2, 12);

export const GALATA_WINDOWS = drawSeries(
  { start: -6.5, step: 6.5, count: 3 },
  (x) => drawRoundArch(x, -56, 3.6, 8) + drawRoundArch(x, -76.5, 3, 5),
);

export const MAIDENS_TOWER =
  'M-46 0l6-7h80l6 7zM-32-6v-13l8-7h30v20z' +
  drawRectangle(0, -44, 22, 38) +
  drawRectangle(-3, -47, 28, 3.5) +
  drawRectangle(4, -60, 14, 14) +
  drawDome(11, -59, 9, 10) +
  drawTriangle(11, -67, 2.4, 20) +
  drawRectangle(20, -16, 13, 10);

export const BRIDGE =
  drawRectangle(-200, -25, 400, 3.5) +
  drawPair(0, 76, (x) => drawRectangle(x - 2.5, -82, 5, 82)) +
  'M-76-81Q0 18 76-81v2.5Q0 20-76-78.5zM-190-25Q-120-40-76-81v2.5Q-120-38-183-25zM76-81Q120-40 190-25h-7Q120-38 76-78.5z' +
  drawSeries({ start: -60, step: 12, count: 11 }, (x) => {
    const cableHeight = 6 + (x * x) / 117;
    return drawRectangle(x - 0.4, -25 - cableHeight, 0.8, cableHeight);
  });

function getHouseHeight(index: number): number {
  return 7 + ((index * 7) % 11);
}

const HOUSE_SERIES = { start: -192, step: 16, count: 25 };

export const ROOFTOPS = drawSeries(
  HOUSE_SERIES,
  (x, index) => `M${x - 8.5} 0v${-getHouseHeight(index)}l8.5-4l8.5 4V0z`,
);

export const ROOFTOP_WINDOWS = drawSeries(HOUSE_SERIES, (x, index) =>
  drawRectangle(x - 5 + (index % 3) * 3, 2 - getHouseHeight(index), 2, 3),
);

export const GULL = 'M-16-5Q-7-11 0-2Q6-13 17-9Q7-8 0 2Q-7-6-16-5z';

export const CAT =
  'M-15 0C-24-12-18-32-9-41C-14-45-15-51-13-56L-14-68L-5-61Q0-62 5-61L14-68L13-56C15-51 14-45 9-41C16-33 21-18 18-6' +
  'C29-6 29-16 27-24Q29-29 32-25C36-12 32 0 15 0z';
