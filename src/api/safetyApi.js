import { createCallable } from './request.js';

export const blockPlayer = createCallable('blockPlayer');

export const unblockPlayer = createCallable('unblockPlayer');

export const reportContent = createCallable('reportContent');
