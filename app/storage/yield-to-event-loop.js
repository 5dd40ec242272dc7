export const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));
