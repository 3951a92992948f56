export { randomUUID as newClientId } from 'expo-crypto';
