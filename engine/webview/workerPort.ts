// The DOM library types `self` as a Window; a Worker's scope has the messaging methods of a port.
declare const self: MessagePort;

export const workerPort = self;
