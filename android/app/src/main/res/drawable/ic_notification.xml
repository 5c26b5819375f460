<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="36"
  android:viewportHeight="36">
  <path
    android:pathData="M3,29 L13,11 L20,23 L24,18 L33,29"
    android:strokeColor="#FFFFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="3"/>
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M22.7,9 a3.8,3.8 0 1,0 7.6,0 a3.8,3.8 0 1,0 -7.6,0 Z"/>
</vector>
