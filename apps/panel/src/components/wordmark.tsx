import type { ReactElement } from 'react';

import tulipPinUrl from '@/assets/tulip-pin.svg';

const LETTERS =
  'M32 31C27 22 6 23 6 35C6 49 33 41 33 56C33 69 10 69 4 59M49 45H87C87 18 48 18 48 46C48 67 73 71 84 60M104 66V44Q104 31 118 24Q132 31 132 44V66V44Q132 31 146 24Q160 31 160 44V66M183 10V53Q183 68 199 65M174 26H198';

export function Wordmark({ height }: { height: number }): ReactElement {
  return (
    <svg role="img" aria-label="Semt" height={height} viewBox="0 0 286 88">
      <image href={tulipPinUrl} x={-13} width={88} height={88} />
      <path
        d={LETTERS}
        transform="translate(81 2)"
        fill="none"
        stroke="currentColor"
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
