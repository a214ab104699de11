import { fixedColors } from '../../styles/colors';
import { buildScallopedPath } from './shapes';

/** The logo's paths in `centeredViewBox`. The app icon is drawn from the same list. */
export const logoShapes = [
  {
    d: buildScallopedPath(46.5, 1.4, 22),
    fill: 'none',
    stroke: fixedColors.turquoise,
    strokeWidth: 2.8,
  },
  {
    d: 'M0 -40A40 40 0 0 1 0 40A40 40 0 0 1 0 -40Z',
    fill: 'none',
    stroke: fixedColors.turquoise,
    strokeWidth: 1,
  },
  {
    d: 'M-16.5 -13H16.5L12.6 23.5Q12.2 27 8.6 27H-8.6Q-12.2 27 -12.6 23.5Z',
    fill: fixedColors.highlight,
  },
  {
    d: 'M-15 -10.5A6.3 6.3 0 0 1 -15.5 -23A7.5 7.5 0 0 1 -4 -25.5A8 8 0 0 1 8 -25A6.5 6.5 0 0 1 16.5 -22A5.9 5.9 0 0 1 15 -10.5Z',
    fill: fixedColors.cream,
  },
  { d: 'M-7.5 7L-2 13L8 0', fill: 'none', stroke: fixedColors.brandBackground, strokeWidth: 4.2 },
];
