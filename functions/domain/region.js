export const FUNCTIONS_REGION = 'asia-east1';
