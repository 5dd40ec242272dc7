export function connectAutoWalk() {}
