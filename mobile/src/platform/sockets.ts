export type Sockets = object;
