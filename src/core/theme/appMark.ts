/** The cross of the logo and the app icons. The path is stroked with round caps in a 100 x 100 square. */
export const APP_MARK = {
  crossPath: 'M50 22V78M41.5 32H58.5M32 43.5H68M40.5 60.5L59.5 68',
  strokeWidth: 5.6,
  crossColour: '#F0CB67',
  topColour: '#8A1C21',
  bottomColour: '#5E1116',
};
