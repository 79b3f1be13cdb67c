import type { ColorName } from '@/constants/theme';

type FigureShape = { path: string; fill?: ColorName; stroke?: ColorName };

const LEGS: FigureShape[] = [
  {
    path: 'M-57 232L-56 247C-60 251-68 254-72 256.5C-74 258-73 260-70 260H-46C-42 260-41.5 256-43.5 250L-42 232Z',
    fill: 'skin',
  },
  {
    path: 'M45 232L46.5 249C44 255 44 260 49 260H76C79 260 80 258 78 256.5C73 254 64 251 59 246L60 232Z',
    fill: 'skin',
  },
  {
    path: 'M-57 232L-56.5 242L-42.8 244L-42 232ZM45 232L46 244L59.3 242L60 232Z',
    fill: 'skinShade',
  },
  {
    path: 'M-24 136C-36 152-51 172-58 189C-62 201-63 221-64 237Q-50 241-35 239L-31 203C-21 189-10 178 1 169C13 178 26 188 35 202L38 239Q53 241 67 237C66 220 66 200 62 188C54 171 39 152 26 136Z',
    fill: 'white',
  },
  {
    path: 'M-33 148L-38 156Q-18 165-6 165C-18 175-30 187-38 201L-42 239.6L-35 239L-31 203C-21 189-10 178 1 169C13 178 26 188 35 202L38 239L45 239.6L42 200C35 186 24 174 12 165Q28 162 41 154.5L35 147Z',
    fill: 'giShade',
  },
  { path: 'M-31 203L-43 196M35 202L48 195M1 169L2 159', stroke: 'giSeam' },
];

const SIDE_EXTENDED_ARM: FigureShape[] = [
  { path: 'M74 57L99 60.5V70.5L74 72Z', fill: 'skin' },
  { path: 'M74 57L84 58.4L82 71.6L74 72Z', fill: 'skinShade' },
  {
    path: 'M97 60.3C101 58.5 107 57.5 111 57.7C114 58 115 60 115 63V69C115 72 113 73.5 110.5 73.5C110 76 107 77 104 76C101 75 99 72.5 97 70.6Z',
    fill: 'skin',
  },
  { path: 'M103 68.5L109 69.5Q111 71 110.5 73.5M109.5 63.5V69', stroke: 'skinShade' },
  { path: 'M14 46C24 48 30 50 38 51L80 54.5Q81 67 78 78C60 79 42 81 22 84Z', fill: 'white' },
  { path: 'M26 70C44 74 62 73 79.3 72L78 78C60 79 42 81 22 84Z', fill: 'giShade' },
  { path: 'M74.5 54.6Q75.5 66 72.6 77.8M29 61Q31 72 28 82', stroke: 'giSeam' },
];

const TORSO: FigureShape[] = [
  { path: 'M-3 26L-5 46L-3 56L11 76L19 54L14 45L14 32Z', fill: 'skin' },
  { path: 'M-3 26L-3.6 33Q4 42 14 45V32Z', fill: 'skinShade' },
  {
    path: 'M-6 42C-13 47-22 49-27 54C-27 80-23 102-22 121L-33 151Q-12 159 4 157Q21 157 35 150L24 121C26 106 31 88 29 68C28 56 23 48 15 43L16 52L10 68L-2 53Z',
    fill: 'white',
  },
  { path: 'M-26 74L-15 72C-16 90-12 106-9 121L-19 155.3L-33 151L-22 121Z', fill: 'giShade' },
  {
    path: 'M15 43L16 52C12 72 2 96-11 119M21 47.5C21 70 11 96-2 120M-6 42C-3 53 3 62 10 70M-12 46C-9 58-2 69 6.5 79M-7 128L-13 156M-33 151Q-12 159 4 157Q21 157 35 150M13 117L19 104',
    stroke: 'giSeam',
  },
];

const BELT: FigureShape[] = [
  { path: 'M-22.5 117Q2 123 24.7 117L26.3 126Q2 132-24 126Z', fill: 'indigoDark' },
  {
    path: 'M7 125C0 135-3 146-5 162L2.5 163C4 149 7 138 12 128ZM9 127C15 136 18 146 20 159L27.5 157.5C25 143 21 133 15 124Z',
    fill: 'indigo',
  },
  { path: 'M5 119.5L15 118Q18 124 16 130L6 131.5Q3.5 126 5 119.5Z', fill: 'indigoLight' },
];

const SIDE_CHAMBERED_ARM: FigureShape[] = [
  { path: 'M-40 97L-21 102L-22 112L-43 111Z', fill: 'skin' },
  {
    path: 'M-23 101.6C-20 99.5-17 96.5-13.5 96.5C-11 96.5-9.5 98-9.5 99.5C-6 99.5-4.5 101.5-4.5 104.5V110C-4.5 113-6.5 114.8-9.5 114.8C-14 114.8-19 113.5-23 112Z',
    fill: 'skin',
  },
  { path: 'M-17 103.5L-11.5 103.5Q-9.5 102-9.5 99.5M-10.5 104V109', stroke: 'skinShade' },
  {
    path: 'M-16 48.5C-26 50-32 54-37 61L-61 91C-66 98-63 107-55 110L-35 116.5Q-31 106-30.5 95L-35 93.5L-18 76C-15 68-14 58-16 48.5Z',
    fill: 'white',
  },
  {
    path: 'M-63 99C-54 104-43 107-33 109.5L-35 116.5L-55 110C-60 108-63 104-63 99ZM-43 91L-19 68L-18 76L-35 93.5Z',
    fill: 'giShade',
  },
  {
    path: 'M-17 70L-18 76L-35 93.5M-45 90.5L-30.5 95Q-31 106-35 116.5M-35.5 94Q-36 104-40 114.5',
    stroke: 'giSeam',
  },
];

const SIDE_HEAD: FigureShape[] = [
  {
    path: 'M-6 14C-6 1 20 0 21 13C21.3 16 20.8 17.5 21.3 19L24 24.5L21.5 26C21.5 31 20.5 36 18 38C13 40 3 35-1 30Z',
    fill: 'skin',
  },
  {
    path: 'M21.5 11C23 3 15-2 5-1.5C-5-1-11 6-10 16C-9.5 22-7 27-3.5 31L0 24C-3 21-2 16.5 1 17C2.5 17.3 3 19 3.5 21H5.5C6 17 7.5 14 10 11.5C13 9 17 9 21.5 11Z',
    fill: 'ink',
  },
  { path: 'M-5 2C-5-5-12-7-16-4C-21 0-18 9-9 8Z', fill: 'ink' },
  { path: 'M-5.5 0.5L-10 7', stroke: 'gold' },
  { path: 'M14 15.5L19 16.8M16.8 19.5V20.8', stroke: 'ink' },
  { path: 'M17.5 30.5L20.8 30.3', stroke: 'skinShade' },
];

const FRONT_EXTENDED_ARM: FigureShape[] = [
  { path: 'M15 43C26 46 36 50 39 59C42 69 40 80 34 86L14 66Z', fill: 'white' },
  { path: 'M9 76A15 15 0 1 0 39 76A15 15 0 1 0 9 76Z', fill: 'giSeam' },
  {
    path: 'M13 72Q13 67 18 67H29Q34 67 34 72V79Q34 84 29 84H27Q26 87 22 87H17Q13 87 13 82Z',
    fill: 'skin',
  },
  { path: 'M18.5 72V80M23.7 72V80M29 72V81M14 81H24Q27 81 27 84', stroke: 'skinShade' },
];

const FRONT_CHAMBERED_ARM: FigureShape[] = [
  {
    path: 'M-16 48.5C-27 50-33 54-36 63L-45 92C-46 102-41 114-31 116L-21 104L-20 76Z',
    fill: 'white',
  },
  {
    path: 'M-40 106A10 10 0 1 0-20 106A10 10 0 1 0-40 106ZM-27 95L-22 72L-20 99Z',
    fill: 'giShade',
  },
  {
    path: 'M-36 104Q-36 99 -31 99H-24Q-20 99-20 104V109Q-20 114-25 114H-31Q-36 114-36 109Z',
    fill: 'skin',
  },
  { path: 'M-32 105V110M-28 105V110M-24 105V110M-35 104H-26', stroke: 'skinShade' },
];

const FRONT_HEAD: FigureShape[] = [
  {
    path: 'M-8 14C-8-1 18-1 18 14C21 15 20.5 23 17.5 24C16 33 11 39 5 39C-1 39-6 33-7.5 24C-10.5 23-11 15-8 14Z',
    fill: 'skin',
  },
  {
    path: 'M-8 19C-13 5-5-2 5-2C15-2 23 5 18 19C17 13 13 9 5 8.5C-3 9-7 13-8 19ZM0 0C-4-10 14-10 10 0Z',
    fill: 'ink',
  },
  { path: 'M-3.5 16L2 17.2M13.5 16L8 17.2M-0.5 20V21.3M10.5 20V21.3', stroke: 'ink' },
  { path: 'M4 26.5H6M2 31.5H8', stroke: 'skinShade' },
];

/**
 * A person in the zero pose, in drawing order. The origin is at the top of the head, the waist is
 * at y = 122 and the floor at y = 260. In the side view the person faces right.
 */
export const FIGURE_SHAPES = {
  side: [LEGS, SIDE_EXTENDED_ARM, TORSO, BELT, SIDE_CHAMBERED_ARM, SIDE_HEAD].flat(),
  front: [LEGS, TORSO, BELT, FRONT_CHAMBERED_ARM, FRONT_EXTENDED_ARM, FRONT_HEAD].flat(),
};
