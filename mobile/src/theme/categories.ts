// Each category's icon, and the gradient that stands in for a missing photo.
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Category } from '@nearby/core';

export type IconName = keyof typeof Ionicons.glyphMap;

export const categoryLooks: Record<Category, { icon: IconName; gradient: [string, string] }> = {
  sports: { icon: 'football', gradient: ['#0c4a6e', '#0284c7'] },
  fitness: { icon: 'barbell', gradient: ['#9f1239', '#ea580c'] },
  outdoors: { icon: 'trail-sign', gradient: ['#047857', '#65a30d'] },
  wellness: { icon: 'leaf', gradient: ['#115e59', '#14b8a6'] },
  food: { icon: 'restaurant', gradient: ['#991b1b', '#f97316'] },
  coffee: { icon: 'cafe', gradient: ['#92400e', '#e08a0b'] },
  arts: { icon: 'color-palette', gradient: ['#86198f', '#ec4899'] },
  photography: { icon: 'camera', gradient: ['#1f2937', '#64748b'] },
  music: { icon: 'musical-notes', gradient: ['#5b21b6', '#db2777'] },
  gaming: { icon: 'game-controller', gradient: ['#1e3a8a', '#7c3aed'] },
  tech: { icon: 'code-slash', gradient: ['#0f172a', '#0891b2'] },
  learning: { icon: 'school', gradient: ['#3730a3', '#3b82f6'] },
  nightlife: { icon: 'wine', gradient: ['#1e1b4b', '#a21caf'] },
  travel: { icon: 'airplane', gradient: ['#0369a1', '#10b981'] },
  other: { icon: 'sparkles', gradient: ['#b1123c', '#b5179e'] },
};
