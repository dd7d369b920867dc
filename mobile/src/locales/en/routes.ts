export const routes = {
  defaultName: 'Route {{date}}, {{time}}',
  storageFailed: 'The route could not be saved on this phone. Free some space and try again.',
  queue: {
    saveRoute: 'Route changes',
    deleteRoute: 'Route deletion',
  },
  unavailable: {
    title: 'Route not available',
    missing: 'This route was deleted. Choose another one in My routes.',
    unreadable: 'This route could not be read from the phone. Nothing was deleted. Update Gabarit and try again.',
  },
  schedule: {
    title: 'Schedule the departure',
    date: 'Date',
    time: 'Time',
    confirm: 'Set departure',
    clear: 'Clear the date',
    pastDate: 'This time has passed. Choose a departure in the future.',
    departsInBan: 'Weekend or holiday driving ban until {{end}}. Check that your permit lifts it.',
    arrivesInBan:
      'A weekend or holiday driving ban starts before you arrive, on {{start}}. Check that your permit lifts it.',
    scheduled: 'Departure set for {{date}}',
    cleared: 'Departure date cleared',
  },
};
