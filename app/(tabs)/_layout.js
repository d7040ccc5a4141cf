import {Tabs} from 'expo-router/js-tabs';
import TabBar, {TABS} from '../../screens/shell/TabBar';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={props => <TabBar {...props} />}
      backBehavior="history"
      screenOptions={{headerShown: false, freezeOnBlur: true}}>
      {Object.keys(TABS).map(name => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
