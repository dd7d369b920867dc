export type CodeScanner = object;
