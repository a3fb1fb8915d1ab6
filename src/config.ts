// Expo inlines these values at build time; see .env.example.
export const PACKS_BASE_URL = process.env.EXPO_PUBLIC_PACKS_BASE_URL;
export const VERIFY_PURCHASE_URL = process.env.EXPO_PUBLIC_VERIFY_PURCHASE_URL;
