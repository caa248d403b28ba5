import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapTheme } from '../../../shared/theme';
import type { FollowProps } from '../components/VehicleMap';

interface FollowingMap {
  followProps: FollowProps;
  recenterMap: () => void;
  measurePanel: (event: LayoutChangeEvent) => void;
}

/** The state of a map that follows the vehicle above a bottom panel until the driver pans it. */
export function useFollowingMap(theme: MapTheme): FollowingMap {
  const [isFollowing, setIsFollowing] = useState(true);
  const [panelHeight, setPanelHeight] = useState(0);
  const insets = { top: 0, right: 0, bottom: panelHeight, left: 0 };
  return {
    followProps: { theme, insets, isFollowing, onPanStart: () => setIsFollowing(false) },
    recenterMap: () => setIsFollowing(true),
    measurePanel: (event) => setPanelHeight(event.nativeEvent.layout.height),
  };
}
