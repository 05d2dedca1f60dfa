// Where waypoint photos lie under the app's file root, which moves with every iOS update.

export const waypointFolder = (waypointId: string) => `photos/${waypointId}`;
export const waypointPhotoPath = (waypointId: string, photoId: string) =>
  `${waypointFolder(waypointId)}/${photoId}.jpg`;
export const waypointThumbPath = (waypointId: string, photoId: string) =>
  `${waypointFolder(waypointId)}/${photoId}-thumb.jpg`;
