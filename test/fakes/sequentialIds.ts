export function createIdSequence(prefix = 'id') {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}
