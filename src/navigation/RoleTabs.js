import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();

/**
 * A role's home: four tabs around the raised scan button.
 *
 * @param {object} props
 * @param {Record<string, {component: React.ComponentType, icon: React.ComponentType}>} props.tabs
 * @param {{label: string, icon: React.ComponentType, onPress: () => void}} props.scanButton
 * @param {string} [props.alertTabName] The tab to mark with a red dot.
 */
export function RoleTabs({tabs, ...tabBarProps}) {
  const renderTabBar = ({state, navigation}) => (
    <TabBar
      state={state}
      navigation={navigation}
      tabs={tabs}
      {...tabBarProps}
    />
  );
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {Object.entries(tabs).map(([name, {component}]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
