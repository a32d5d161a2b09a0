import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import {useEffect, useState} from 'react';

function formatCurrentTime() {
  return new Date().toLocaleTimeString('en-GB', {timeStyle: 'short'});
}

export function StatusBar({network}) {
  const [time, setTime] = useState(formatCurrentTime);
  const [isConnected, setIsConnected] = useState(true);
  const ConnectionIcon = isConnected ? Wifi : Plane;

  useEffect(() => network.onConnectionChange(setIsConnected), [network]);
  useEffect(() => {
    const timer = setInterval(() => setTime(formatCurrentTime()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="status-bar" data-time={time} aria-hidden>
      <ConnectionIcon size={18} strokeWidth={2.5} />
      <BatteryFull size={24} />
    </div>
  );
}
