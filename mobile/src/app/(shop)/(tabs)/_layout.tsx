import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../../../components/shell/TabBar';
import { useSession } from '../../../context/SessionContext';
import { useIsOwner, useShop } from '../../../context/ShopContext';

export default function TabsLayout(): ReactNode {
  const isOwner = useIsOwner();
  const isNewShop = useSession().wasJustCreated(useShop().id);
  return (
    <Tabs
      initialRouteName={isNewShop ? 'catalogue' : 'index'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isOwner}>
        <Tabs.Screen name="catalogue" />
      </Tabs.Protected>
      <Tabs.Protected guard={!isOwner}>
        <Tabs.Screen name="stock" />
      </Tabs.Protected>
      <Tabs.Screen name="customers" />
      <Tabs.Screen name="day-report" />
      <Tabs.Screen name="menu" />
    </Tabs>
  );
}
