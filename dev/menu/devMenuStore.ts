import { create } from 'zustand';

export const useDevMenuStore = create(() => ({ isOpen: false }));

export const openDevMenu = () => useDevMenuStore.setState({ isOpen: true });

export const closeDevMenu = () => useDevMenuStore.setState({ isOpen: false });
