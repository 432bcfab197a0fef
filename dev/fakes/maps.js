export const createFakeMapServices = () => ({ location: {}, MapView: null });
