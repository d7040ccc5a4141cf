import {RADIO_PORT} from '../radio/protocol/vitaPackets';
import {createMemoryDgram} from './memoryDgram';
import {createMemoryNet} from './memoryNet';
import {createRadioSimulator} from './radio/radioSimulator';

export const DEMO_RADIO = {
  nickname: 'Demo radio',
  model: 'Simulator',
  serial: '0000-0000-0000-0001',
  firmwareVersion: '3.10.15.0',
  ip: '192.0.2.1',
  port: RADIO_PORT,
};

/** Starts a simulated radio and returns the in-memory `transport` to reach it. */
export function startDemoRadio() {
  const dgram = createMemoryDgram();
  const simulator = createRadioSimulator({
    identity: DEMO_RADIO,
    sendPacket: dgram.deliverPacket,
  });
  simulator.startAnnouncing();
  return {
    transport: {net: createMemoryNet(simulator.acceptSocket), dgram},
    close: simulator.close,
  };
}
