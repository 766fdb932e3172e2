export function runInParallel<Result>(
  callCount: number,
  callback: (index: number) => PromiseLike<Result>,
) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => callback(index)))
}
