export const editor = {
  advisory: 'Advisory route. Your permit and road signs prevail.',
  pointKinds: {
    start: 'Start',
    via: 'Via {{number}}',
    end: 'End',
  },
};
