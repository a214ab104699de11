export const badgeColors = ['#7A2E22', '#263A7A', '#07393D', '#35521A', '#55285C', '#1B1B1F'];

export const coverPalettes = [
  {
    sky: '#FBDFA6',
    sun: '#F5B13D',
    far: '#6CC3B8',
    near: '#1C8A8C',
    ground: '#07393D',
    light: '#F5B13D',
  },
  {
    sky: '#FAD3BD',
    sun: '#F2794F',
    far: '#DE9273',
    near: '#A9503C',
    ground: '#43201F',
    light: '#FFD37A',
  },
  {
    sky: '#CDEBF0',
    sun: '#FFF6DC',
    far: '#8DB8D8',
    near: '#4A74AD',
    ground: '#1B2B55',
    light: '#FFC55C',
  },
  {
    sky: '#E9F1CF',
    sun: '#F7C95B',
    far: '#A9C97A',
    near: '#5E8F45',
    ground: '#22401F',
    light: '#FFD37A',
  },
  {
    sky: '#3B3567',
    sun: '#FBF0CF',
    far: '#755591',
    near: '#4C3570',
    ground: '#1D1838',
    light: '#FFC55C',
  },
];

export type CoverPalette = (typeof coverPalettes)[number];
