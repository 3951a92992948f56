export const ProfileSetup = () => null;
