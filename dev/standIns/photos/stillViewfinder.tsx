import {
  useEffect,
  useImperativeHandle,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Image, StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../../../src/services/photos';

/** A camera that always points at one picture. */
export function stillViewfinder(uri: string): ComponentType<ViewfinderProps> {
  return function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
    useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));
    useEffect(onReady, [onReady]);
    return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
  };
}
