<?xml version="1.0" encoding="utf-8"?>
<!-- The geometry of src/Components/BluebonnetMark.js, inside an adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="30" android:translateY="26.4" android:scaleX="0.48" android:scaleY="0.48">
        <group android:translateX="50" android:translateY="33" android:scaleX="1.15" android:scaleY="1.15">
            <path android:fillColor="#D3E6F8" android:pathData="M0,0C-9,-6 -9,-18 0,-26C9,-18 9,-6 0,0Z" />
        </group>
        <path android:fillColor="#FFFFFF" android:pathData="M48,44h4v66a2,2 0 0 1 -4,0Z" />
        <group android:translateX="47" android:translateY="48" android:rotation="-42" android:scaleX="0.85" android:scaleY="0.85">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0C-9,-6 -9,-18 0,-26C9,-18 9,-6 0,0Z" />
        </group>
        <group android:translateX="53" android:translateY="48" android:rotation="42" android:scaleX="0.85" android:scaleY="0.85">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0C-9,-6 -9,-18 0,-26C9,-18 9,-6 0,0Z" />
        </group>
        <group android:translateX="47" android:translateY="68" android:rotation="-56" android:scaleX="1.1" android:scaleY="1.1">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0C-9,-6 -9,-18 0,-26C9,-18 9,-6 0,0Z" />
        </group>
        <group android:translateX="53" android:translateY="68" android:rotation="56" android:scaleX="1.1" android:scaleY="1.1">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0C-9,-6 -9,-18 0,-26C9,-18 9,-6 0,0Z" />
        </group>
        <group android:translateX="47" android:translateY="91" android:rotation="-66" android:scaleX="1.4" android:scaleY="1.4">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0C-9,-6 -9,-18 0,-26C9,-18 9,-6 0,0Z" />
        </group>
        <group android:translateX="53" android:translateY="91" android:rotation="66" android:scaleX="1.4" android:scaleY="1.4">
            <path android:fillColor="#FFFFFF" android:pathData="M0,0C-9,-6 -9,-18 0,-26C9,-18 9,-6 0,0Z" />
        </group>
    </group>
</vector>
