import { create } from 'zustand';

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

export function showToast(message: string): void {
  useToastStore.setState({ message });
}
