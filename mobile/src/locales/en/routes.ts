export const routes = {
  defaultName: 'Route {{date}}, {{time}}',
  storageFailed: 'The route could not be saved on this phone. Free some space and try again.',
  queue: {
    saveRoute: 'Route changes',
    deleteRoute: 'Route deletion',
  },
};
