import { string } from 'yup';
import { DAY_MS } from './time.js';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const PHOTO_LONG_EDGE_PIXELS = 1600;
export const THUMBNAIL_LONG_EDGE_PIXELS = 400;
export const UNREFERENCED_MEDIA_MAX_AGE_MS = DAY_MS;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const mediaKeySchema = string().matches(UUID);
