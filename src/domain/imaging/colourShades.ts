import type { ColourName } from '../colours';

/** Common fabric shades of each named colour, in sRGB, as they appear in an indoor photo. */
export const SHADES: Record<ColourName, readonly string[]> = {
  Black: ['#0B0B0C', '#1C1C1E', '#2C2B2D', '#1F1B17'],
  White: ['#FAFAF8', '#E2E2E2', '#CCCCCA', '#EBE6DA', '#D3CEC4', '#D9DEE8'],
  Grey: ['#4A4A4C', '#636466', '#808082', '#A0A0A1', '#78736E', '#747B84'],
  Beige: ['#E3D3B6', '#CDB795', '#B5A48C', '#C19A6B', '#998A74', '#D9BBA0'],
  Brown: ['#3E2A1D', '#5C3F28', '#7A5538', '#96683D', '#5E4D3C', '#6B3A24'],
  Red: ['#D8232A', '#B5323A', '#A01426', '#741725', '#521A22', '#C81E3C', '#E0453A'],
  Pink: ['#F2C9D1', '#E5A3B3', '#E8709A', '#E0307F', '#BD8590', '#EE8585', '#B85878'],
  Orange: ['#F07F1E', '#DD8443', '#E8602A', '#B5531F', '#F2A878'],
  Yellow: ['#F5D922', '#E6C453', '#C99F24', '#F0E594', '#B8A838'],
  Green: [
    '#66916A',
    '#2F9A4E',
    '#1F5435',
    '#5B6135',
    '#3B4534',
    '#9CB096',
    '#A5DBBC',
    '#8FC044',
    '#35946F',
  ],
  Teal: ['#33868A', '#13636B', '#17454A', '#35B8B8', '#8CD0CE', '#0F8499'],
  Blue: [
    '#5A8FC2',
    '#A5C2E0',
    '#1F48C4',
    '#2478CC',
    '#46628A',
    '#7A8FB0',
    '#3FA3D6',
    '#1C3A94',
    '#4A55C8',
  ],
  Navy: ['#2A3759', '#131B33', '#1B2450', '#293345', '#1C1E2E', '#1B3550'],
  Purple: ['#7D5A9B', '#54287D', '#B9A0D0', '#4D2447', '#8C3580', '#96708F', '#33203D'],
};
