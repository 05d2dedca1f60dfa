// Stands in for Google's map view: each part becomes a host element with its props, for a test to find.
import { createElement, useEffect, useImperativeHandle } from 'react';

const part = (name: string) => props => createElement(name, props);

export const PROVIDER_GOOGLE = 'google';
export const [Marker, Polyline, Polygon, Circle] = ['Marker', 'Polyline', 'Polygon', 'Circle'].map(part);

/** The camera calls made on any map, oldest first. */
export const cameraMoves: unknown[][] = [];

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => {
    const methods = ['animateCamera', 'setCamera', 'animateToRegion', 'fitToCoordinates'];
    return Object.fromEntries(methods.map(name => [name, (...args) => cameraMoves.push([name, ...args])]));
  }, []);
  useEffect(() => void props.onMapReady?.(), []);
  return createElement('MapView', props);
}
