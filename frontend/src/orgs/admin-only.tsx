import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';
import { useIdentity } from '@/src/api/session';

/** For a form that the server would refuse only once it had been filled in. Others are led to `fallback`. */
export const adminOnly = (Form: ComponentType, fallback: string) =>
  function AdminOnly() {
    return useIdentity().member.role === 'admin' ? <Form /> : <Redirect href={fallback} />;
  };
