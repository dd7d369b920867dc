export const roadBook = {};
