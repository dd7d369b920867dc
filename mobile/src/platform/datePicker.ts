export type DatePicker = object;
