export const localPushGateway = undefined;
