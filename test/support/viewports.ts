export const viewports = { phone: { width: 390, height: 844 }, pc: { width: 1280, height: 800 } };
