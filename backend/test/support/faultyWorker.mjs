export function confirmStart() {
  return 'started';
}

export function exitThread() {
  process.exit(1);
}

export function blockThread() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}
