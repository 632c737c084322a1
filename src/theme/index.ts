export * from './colours';
export * from './layout';
export * from './type';
