export function useLanguageSync() {}
