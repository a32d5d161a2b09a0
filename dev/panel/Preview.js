import {clear as clearBrowserStores} from 'idb-keyval';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Nfc from 'lucide-react-native/icons/nfc';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import {useRef} from 'react';
import {AccountList} from './AccountList';
import {CodeForm, PushForm, TagForm} from './actionForms';
import {ActivityList} from './ActivityList';
import {SettingRow} from './SettingRow';
import {SETTINGS} from './settings';
import {usePhoneControls} from './usePhoneControls';

function Section({icon: Icon, title, children}) {
  return (
    <section aria-label={title}>
      <h2>
        <Icon size={16} />
        {title}
      </h2>
      {children}
    </section>
  );
}

export function Preview() {
  const frameRef = useRef(null);
  const {controls, values, changeSetting} = usePhoneControls();

  function restartApp() {
    frameRef.current.contentWindow.location.reload();
  }

  async function erasePhone() {
    await clearBrowserStores();
    restartApp();
  }

  function renderSettings(settings) {
    return settings.map(setting => (
      <SettingRow
        key={setting.label}
        setting={setting}
        value={values.get(setting)}
        onChange={value => changeSetting(setting, value)}
      />
    ));
  }

  return (
    <>
      <iframe ref={frameRef} className="phone" title="Phone" src="/phone" />
      <aside className="panel" inert={!controls}>
        <header>
          <img src="/app-assets/logo.svg" alt="" />
          <hgroup>
            <h1>Trapline preview</h1>
            <p>The real app and server, on a simulated phone</p>
          </hgroup>
          <button className="button" onClick={restartApp}>
            Restart app
          </button>
          <button className="button" onClick={erasePhone}>
            Erase phone
          </button>
        </header>
        <div className="sections">
          <Section icon={Users} title="Demo accounts">
            <AccountList frameRef={frameRef} />
          </Section>
          <Section icon={Nfc} title="Tags and codes">
            <TagForm controls={controls} />
            <CodeForm controls={controls} />
            {renderSettings(SETTINGS.nfc)}
          </Section>
          <Section icon={Bell} title="Push">
            <PushForm controls={controls} />
            {renderSettings(SETTINGS.push)}
          </Section>
          <Section icon={Wifi} title="Network">
            {renderSettings(SETTINGS.network)}
          </Section>
          <Section icon={ShieldCheck} title="Permissions">
            {renderSettings(SETTINGS.permissions)}
          </Section>
          <Section icon={Smartphone} title="Device">
            {renderSettings(SETTINGS.device)}
          </Section>
          <Section icon={HardDrive} title="Storage">
            {renderSettings(SETTINGS.storage)}
          </Section>
          <Section icon={Activity} title="Activity">
            <ActivityList controls={controls} />
          </Section>
        </div>
      </aside>
    </>
  );
}
