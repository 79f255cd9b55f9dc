/** The colours of a scene under one sky. `far`, `middle`, `near` and `ink` darken towards the viewer. */
export interface ScenePalette {
  isNight: boolean;
  sky: string[];
  water: string[];
  sun: string;
  cloud: string;
  far: string;
  middle: string;
  near: string;
  ink: string;
  stone: string;
  stoneShade: string;
  wall: string;
  wallShade: string;
  accent: string;
  foliage: string;
  foliageLight: string;
}

export const SCENE_PALETTES = {
  dawn: {
    isNight: false,
    sky: ['#8fa6c6', '#f0bfb2', '#fde6c0'],
    water: ['#b4bccd', '#5f7ca3'],
    sun: '#fff7e3',
    cloud: '#ffebdc',
    far: '#cfa9b2',
    middle: '#917c9e',
    near: '#5b5478',
    ink: '#2f2b45',
    stone: '#fbe6d0',
    stoneShade: '#dfb3a0',
    wall: '#c9775f',
    wallShade: '#a65a4b',
    accent: '#bd4a3a',
    foliage: '#48705f',
    foliageLight: '#86a57a',
  },
  mist: {
    isNight: false,
    sky: ['#79a69b', '#c4d4b4', '#f8ebc4'],
    water: ['#a5c4ad', '#4a837d'],
    sun: '#fffbe8',
    cloud: '#f7f2d8',
    far: '#a9bb9f',
    middle: '#6b8f7e',
    near: '#3f6158',
    ink: '#1f3632',
    stone: '#f8eed3',
    stoneShade: '#d6c197',
    wall: '#52775d',
    wallShade: '#3b5c4a',
    accent: '#cc6238',
    foliage: '#35634a',
    foliageLight: '#8aab66',
  },
  noon: {
    isNight: false,
    sky: ['#4a9dba', '#9ad0d3', '#f4edd2'],
    water: ['#6cbdbb', '#1d7391'],
    sun: '#fffbea',
    cloud: '#fffaf0',
    far: '#98bec0',
    middle: '#578d9f',
    near: '#2f6274',
    ink: '#16364a',
    stone: '#fcf1db',
    stoneShade: '#dfc49c',
    wall: '#27777f',
    wallShade: '#1c5b66',
    accent: '#d5553a',
    foliage: '#2c6c53',
    foliageLight: '#74a860',
  },
  afternoon: {
    isNight: false,
    sky: ['#e08f48', '#f3bf6e', '#fdeab6'],
    water: ['#93b8a0', '#2d6e73'],
    sun: '#fff8dc',
    cloud: '#fde8bb',
    far: '#e2aa6c',
    middle: '#b8714a',
    near: '#7a4434',
    ink: '#3a211d',
    stone: '#fdebc6',
    stoneShade: '#e0b178',
    wall: '#cf8f3c',
    wallShade: '#ab6d2e',
    accent: '#b23e2b',
    foliage: '#566334',
    foliageLight: '#a0a045',
  },
  sunset: {
    isNight: false,
    sky: ['#573f7a', '#db6c6c', '#fcbd74'],
    water: ['#dd8a78', '#4d3568'],
    sun: '#ffeab8',
    cloud: '#f9a98a',
    far: '#bb667a',
    middle: '#75406a',
    near: '#472b52',
    ink: '#23162f',
    stone: '#f9cda6',
    stoneShade: '#d18f7a',
    wall: '#7d3449',
    wallShade: '#5c263d',
    accent: '#cf4a3f',
    foliage: '#36474b',
    foliageLight: '#6c7c5c',
  },
  night: {
    isNight: true,
    sky: ['#101b3a', '#22406d', '#5c82a3'],
    water: ['#35598a', '#111f40'],
    sun: '#fdeec4',
    cloud: '#4a6c99',
    far: '#36567f',
    middle: '#1e3559',
    near: '#162746',
    ink: '#0a1226',
    stone: '#f0cb93',
    stoneShade: '#bf9060',
    wall: '#27467a',
    wallShade: '#1a3159',
    accent: '#c9573c',
    foliage: '#1a4147',
    foliageLight: '#356c60',
  },
} satisfies Record<string, ScenePalette>;

/** Colours that are the same under every sky. */
export const MATERIAL_COLORS = {
  porcelain: '#fffaf0',
  porcelainShade: '#e6d8c3',
  lamplight: '#ffd98e',
  gold: '#e1a566',
  copper: '#cd7a42',
  copperShade: '#9a4f2b',
  tea: '#a92c14',
  teaLight: '#e0641f',
  coffee: '#4a2817',
  crust: '#c47a30',
  pastry: '#f2c064',
  pistachio: '#86a83e',
  tomato: '#d3402c',
  rose: '#ec93a0',
  cobalt: '#24519a',
  turquoise: '#35a7a5',
};

export const SKYLINE_COLORS = {
  sky: ['#16142e', '#3b2a58', '#9a4c6a', '#e9825f', '#fcc57c'],
  water: ['#a05a63', '#33203d', '#17101c', '#0f0b0f', '#0c0a09', '#0c0a09'],
};

export interface BadgePalette {
  rim: string[];
  emblem: string;
  detail: string;
}

export const EARNED_BADGE_PALETTE: BadgePalette = {
  rim: ['#f9dfae', '#e1a566', '#ad7238'],
  emblem: '#fffaf0',
  detail: '#f6c880',
};

/** Mid-grey, so that it reads on light and on dark surfaces. */
export const UNEARNED_BADGE_PALETTE: BadgePalette = {
  rim: ['#b5afa9', '#8c857f'],
  emblem: '#cfcac5',
  detail: '#a8a29e',
};

export const ENAMEL_COLORS = {
  crimson: '#a5352f',
  cobalt: '#24519a',
  teal: '#1c6d7a',
  plum: '#63386b',
  coffee: '#6b3a22',
  wine: '#7d2c48',
  forest: '#2f6647',
  navy: '#1e3559',
  orange: '#bb4f1c',
  olive: '#5c6a2c',
  grey: '#6f6964',
};

export const LEVEL_METAL_COLORS = {
  bronze: { light: '#f2b78c', dark: '#a85f32' },
  silver: { light: '#f4f5f7', dark: '#8f959e' },
  gold: { light: '#ffe79c', dark: '#c48d1e' },
  platinum: { light: '#e9e4ff', dark: '#8a82b8' },
  diamond: { light: '#d3f8ff', dark: '#3fa3c4' },
};
