export function useRideTasks() {}
