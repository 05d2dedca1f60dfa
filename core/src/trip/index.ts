export * from './campsite';
export * from './dayPlan';
export * from './drawing';
export * from './editing';
export * from './onMyDates';
export * from './packing';
export * from './suggestions';
export * from './walks';
