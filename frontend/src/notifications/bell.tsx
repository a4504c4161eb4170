export const Bell = (_props: { onPress: () => unknown }) => null;
