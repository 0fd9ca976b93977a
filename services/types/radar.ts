import type { ComponentType } from 'react';

export type MapComponent = ComponentType;
export type LocationService = object;
