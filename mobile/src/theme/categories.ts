// Each category's icon, and the gradient that stands in for a missing photo.
import { CATEGORY_GRADIENTS as GRADIENTS, type Category } from '@nearby/core';
import type { IconName } from './icons';

export const categoryLooks: Record<Category, { icon: IconName; gradient: [string, string] }> = {
  sports: { icon: 'football', gradient: GRADIENTS.sports },
  fitness: { icon: 'barbell', gradient: GRADIENTS.fitness },
  outdoors: { icon: 'trail-sign', gradient: GRADIENTS.outdoors },
  wellness: { icon: 'leaf', gradient: GRADIENTS.wellness },
  food: { icon: 'restaurant', gradient: GRADIENTS.food },
  coffee: { icon: 'cafe', gradient: GRADIENTS.coffee },
  arts: { icon: 'color-palette', gradient: GRADIENTS.arts },
  photography: { icon: 'camera', gradient: GRADIENTS.photography },
  music: { icon: 'musical-notes', gradient: GRADIENTS.music },
  gaming: { icon: 'game-controller', gradient: GRADIENTS.gaming },
  tech: { icon: 'code-slash', gradient: GRADIENTS.tech },
  learning: { icon: 'school', gradient: GRADIENTS.learning },
  nightlife: { icon: 'wine', gradient: GRADIENTS.nightlife },
  travel: { icon: 'airplane', gradient: GRADIENTS.travel },
  other: { icon: 'sparkles', gradient: GRADIENTS.other },
};
