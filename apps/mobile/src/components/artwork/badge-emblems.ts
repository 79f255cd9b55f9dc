import type { BadgeKey } from '@semt/domain';

import { ENAMEL_COLORS } from '@/theme/artwork-palettes';

import {
  drawCypress,
  drawDome,
  drawEllipse,
  drawPair,
  drawRectangle,
  drawRoundArch,
  drawSeries,
  drawTriangle,
} from './path-data';

/** Three paths within 30 units of the origin, painted in the order `detail`, `shape`, `cutout`. */
interface BadgeEmblem {
  enamelColor: string;
  scallopCount: number;
  detail: string;
  shape: string;
  /** Painted in the enamel's colour. */
  cutout: string;
}

function drawStar(centerX: number, centerY: number, radius: number): string {
  const outline = drawSeries({ start: 0, step: Math.PI / 5, count: 10 }, (angle, index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.46;
    return `${index === 0 ? 'M' : 'L'}${centerX + distance * Math.sin(angle)} ${centerY - distance * Math.cos(angle)}`;
  });
  return `${outline}z`;
}

export const BADGE_EMBLEMS: Record<BadgeKey, BadgeEmblem> = {
  first_review: {
    enamelColor: ENAMEL_COLORS.crimson,
    scallopCount: 16,
    detail: drawStar(-15, -13, 8) + 'M-9 20H17v3H-9z',
    shape: 'M-17 23L-10 7C-10-10 4-22 21-23C20-4 10 10-6 11z',
    cutout: 'M-9 9Q-1-5 12-15Q1-3-8 10zM6-1l12-3l-1 2z',
  },
  verified_reviews_10: {
    enamelColor: ENAMEL_COLORS.cobalt,
    scallopCount: 10,
    detail: drawEllipse(0, 23, 13, 3.5) + drawPair(0, 22, (x) => drawStar(x, 10, 5.5)),
    shape: 'M0 23C-7 13-17 4-17-9a17 17 0 0 1 34 0C17 4 7 13 0 23z',
    cutout: 'M-10-8l3-3l5 5l9-10l3 3L-2 1z',
  },
  both_continents: {
    enamelColor: ENAMEL_COLORS.teal,
    scallopCount: 20,
    detail: drawEllipse(0, -18, 6) + 'M-20 20q5-4 10 0t10 0t10 0t10 0v3q-5 4-10 0t-10 0t-10 0t-10 0z',
    shape:
      drawRectangle(-30, 6, 60, 3.5) +
      drawPair(0, 16, (x) => drawRectangle(x - 2, -19, 4, 35)) +
      drawPair(0, 7, (x) => drawRectangle(x - 0.6, -4, 1.2, 11)) +
      'M-16-18Q0 12 16-18v4Q0 13-16-14zM-30 2Q-21-4-16-18v5Q-21-1-30 4zM16-18Q21-4 30 2v2Q21-1 16-13z',
    cutout: 'M-14 7.2H14v1H-14z',
  },
  districts_5: {
    enamelColor: ENAMEL_COLORS.plum,
    scallopCount: 12,
    detail: 'M-25 19V1l8-8l8 8V19zM9 19V-2l8-8l8 8V19z' + drawTriangle(0, -15, 18, 15),
    shape: 'M-7 23V-7l-2-2v-5H9v5l-2 2V23z',
    cutout:
      drawRoundArch(0, 23, 5, 10) +
      drawPair(0, 3, (x) => drawRoundArch(x, -2, 3, 7)) +
      drawPair(0, 17, (x) => drawRectangle(x - 2, 2, 4, 5) + drawRectangle(x - 2, 10, 4, 5)),
  },
  cafes_5: {
    enamelColor: ENAMEL_COLORS.coffee,
    scallopCount: 14,
    detail: 'M-11-15H11C11-6 7-4 7 2C7 7 11 9 11 15Q11 21 5 21H-5Q-11 21-11 15C-11 9-7 7-7 2C-7-4-11-6-11-15z',
    shape:
      'M-11-15H11l-1 6H-10zM-21 20H21q-4 6-12 6H-9q-8 0-12-6z' +
      drawPair(0, 4, (x) => `M${x}-18q-5-4-1-8q2-2 1-4q5 4 1 8q-2 2-1 4z`),
    cutout: 'M-5-5Q-2 1-4 7Q-7 13-5 17Q-10 13-6 6Q-4 1-5-5z',
  },
  cultural_sights_5: {
    enamelColor: ENAMEL_COLORS.wine,
    scallopCount: 8,
    detail: drawSeries({ start: -18, step: 10, count: 4 }, (x) => drawRectangle(x, -6, 6, 19)),
    shape: drawTriangle(0, -11, 48, 15) + 'M-21-11H21v4H-21zM-20 14H20v3h2v3H-22v-3h2z',
    cutout: drawEllipse(0, -16, 3),
  },
  outdoor_sights_3: {
    enamelColor: ENAMEL_COLORS.forest,
    scallopCount: 9,
    detail: drawCypress(19, 19, 34) + 'M-10 0h5V20h-5z' + drawDome(0, 23, 21, 5),
    shape: drawEllipse(-7, -14, 12) + drawEllipse(-17, -3, 10) + drawEllipse(2, -3, 10),
    cutout: 'M-8.5 8V0l-7-7l1-1l6 5v-10h2v8l5-5l1 1l-6 7V8z',
  },
  reservations_5: {
    enamelColor: ENAMEL_COLORS.navy,
    scallopCount: 24,
    detail: 'M-26 12H26l-5 5H-21z' + drawEllipse(0, -17, 4) + drawStar(0, 24, 4.5),
    shape: drawDome(0, 10, 22, 23),
    cutout: 'M-17 4Q-15-6-6-8Q-12-3-14 4z',
  },
  streak_7: {
    enamelColor: ENAMEL_COLORS.orange,
    scallopCount: 7,
    detail: 'M1-29C4-16 20-11 20 6a20 20 0 0 1-40 0Q-20-5-12-12Q-12-6-8-4Q-10-19 1-29z',
    shape: 'M1-10C4-3 13 1 13 11a13 13 0 0 1-26 0C-13 2-3-1 1-10z',
    cutout: 'M-6 4H6v3L1 20H-3L2 7.5H-6z',
  },
  route_completed: {
    enamelColor: ENAMEL_COLORS.olive,
    scallopCount: 18,
    detail: 'M-14 17H11a4 4 0 0 0 0-8H-10a7 7 0 0 1 0-14H6v3H-10a4 4 0 0 0 0 8H11a7 7 0 0 1 0 14H-14z',
    shape: drawEllipse(-15, 18, 5.5) + drawEllipse(5, -3, 5) + 'M3.5-28h3v1H22l-4 6l4 6H6.5v10h-3z',
    cutout: drawEllipse(-15, 18, 2.2) + drawEllipse(5, -3, 2),
  },
};
