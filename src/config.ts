/** Expo inlines it at build time; see .env.example. */
export const VERIFY_PURCHASE_URL = process.env.EXPO_PUBLIC_VERIFY_PURCHASE_URL;
